import { useState, type ReactElement } from 'react';
import { ChooseFile } from '@/components/transfer/ChooseFile';
import { FinishImport } from '@/components/transfer/FinishImport';
import { ImportChoices } from '@/components/transfer/ImportChoices';
import { ImportSignIn } from '@/components/transfer/ImportSignIn';
import type { SiteImport } from '@/store/siteImport';
import type { SiteFile } from '@/types/siteFile';

export default function ImportSite(): ReactElement {
  const [file, setFile] = useState<SiteFile | null>(null);
  const [job, setJob] = useState<SiteImport | null>(null);
  const [signedIn, setSignedIn] = useState(false);

  function finish(ready: SiteImport): void {
    setJob(ready);
    setSignedIn(true);
  }

  if (!file) return <ChooseFile onRead={setFile} />;
  if (!job) return <ImportChoices file={file} onBack={() => setFile(null)} onConfirmed={setJob} />;
  if (!signedIn)
    return <ImportSignIn job={job} onBack={() => setJob(null)} onSignedIn={finish} onRedirected={setJob} />;
  return <FinishImport job={job} />;
}
