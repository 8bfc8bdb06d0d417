// npm run test:native: compiles Android's Java classes for a desktop JVM and runs the transport suite over them.
// Needs a JDK (17 or later) and Maven, which fetches OkHttp and Conscrypt.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ANDROID = 'modules/lan-link/android';
const BUILD = 'node_modules/.cache/lan-link';

function run(command: string, args: string[], env = process.env): void {
  try {
    execFileSync(command, args, { stdio: 'inherit', env });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT')
      console.error(`${command} was not found. Install a JDK (17 or later) and Maven.`);
    process.exit(1);
  }
}

function fetchLibraries(): string {
  const version = /okhttp:([\d.]+)/.exec(readFileSync(`${ANDROID}/build.gradle`, 'utf8'))?.[1];
  const artifact = (group: string, name: string, release?: string): string =>
    `<groupId>${group}</groupId><artifactId>${name}</artifactId><version>${release}</version>`;
  writeFileSync(
    `${BUILD}/pom.xml`,
    `<project><modelVersion>4.0.0</modelVersion>${artifact('app.lanward', 'lan-link-test', '0')}<dependencies>
      <dependency>${artifact('com.squareup.okhttp3', 'okhttp', version)}</dependency>
      <dependency>${artifact('org.conscrypt', 'conscrypt-openjdk-uber', '2.6.2')}</dependency></dependencies></project>`,
  );
  run('mvn', ['-B', '-q', '-f', `${BUILD}/pom.xml`, 'dependency:build-classpath', '-Dmdep.outputFile=classpath']);
  return readFileSync(`${BUILD}/classpath`, 'utf8');
}

const javaFiles = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.java'))
    .map((name) => path.join(folder, name));

mkdirSync(BUILD, { recursive: true });
const classPath = [path.resolve(BUILD), fetchLibraries()].join(path.delimiter);
const compile = ['-Xlint:all,-path', '-Werror', '-cp', classPath, '-d', BUILD];
run('javac', [...compile, ...javaFiles(`${ANDROID}/src`), ...javaFiles('tests/modules/transport')]);
run(process.execPath, [require.resolve('jest/bin/jest'), 'tests/modules/transport'], {
  ...process.env,
  LAN_LINK_CLASSPATH: classPath,
});
