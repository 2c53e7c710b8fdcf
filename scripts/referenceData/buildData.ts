import {buildReferenceData, UnescoExportError} from './buildReferenceData';

buildReferenceData().then(
  () => console.log('The reference data in assets/generated is up to date.'),
  error => {
    console.error(error instanceof UnescoExportError ? error.message : error);
    process.exitCode = 1;
  },
);
