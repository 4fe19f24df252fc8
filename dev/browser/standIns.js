import { readPhoneLocale } from '../../src/adapters/readPhoneLocale';
import { DateTimeInput } from './DateTimeInput';
import { cacheFiles, downloadFile, keepReportHtml, pickFile } from './files';

const usesTwelveHours = () =>
  new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12;

export const browserStandIns = {
  applyAppearance(_appearance, backgroundColor) {
    document.body.style.backgroundColor = backgroundColor;
  },
  cacheFiles,
  pickFile,
  printPdf: keepReportHtml,
  readPhoneLocale: () => ({ ...readPhoneLocale(), uses24HourClock: !usesTwelveHours() }),
  shareFile: downloadFile,
  dateTimePicker: { Wheel: DateTimeInput },
};
