import { DateTimeInput } from './DateTimeInput';
import { cacheFiles, downloadFile } from './files';

export const browserStandIns = {
  cacheFiles,
  shareFile: downloadFile,
  dateTimePicker: { Wheel: DateTimeInput },
};
