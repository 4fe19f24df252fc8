import { BackupError } from './BackupError';

const MAX_MEGABYTES = 20;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError('notUtf8');
  }
}

export async function readPickedFile(file) {
  try {
    if (file.size > MAX_BYTES) throw new BackupError('fileTooLarge', { max: MAX_MEGABYTES });
    return decode(await file.readBytes());
  } finally {
    file.discard();
  }
}
