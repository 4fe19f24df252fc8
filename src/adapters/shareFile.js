import Share from 'react-native-share';

// Resolves to whether the user chose somewhere to send the file. That is all Android reports, so
// the file stays in the cache for the other app to read.
export async function shareFile({ uri, mimeType }) {
  try {
    const result = await Share.open({ url: uri, type: mimeType, failOnCancel: false });
    return result.success;
  } catch (error) {
    // Cancelling iOS's save-to-Files picker rejects whatever failOnCancel says.
    if (error.code === 'CANCELLED') return false;
    throw error;
  }
}
