export { buildWebApp as default } from '@/preview/webBuild';
