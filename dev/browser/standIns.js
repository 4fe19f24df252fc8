import { DateTimeInput } from './DateTimeInput';
import { cacheFiles, downloadFile, keepReportHtml, pickFile } from './files';

export const browserStandIns = {
  cacheFiles,
  pickFile,
  printPdf: keepReportHtml,
  shareFile: downloadFile,
  dateTimePicker: { Wheel: DateTimeInput },
};
