import { createTranslator } from '../../i18n';

const inEnglish = createTranslator('en');

// Why a whole file is refused. The screens put `problem` into the user's language.
export class BackupError extends Error {
  constructor(code, details) {
    super(inEnglish(`problems.${code}`, details));
    this.name = 'BackupError';
    this.problem = { code, ...details };
  }
}
