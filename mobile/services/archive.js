/**
 * @param {{ name: string, data: string | Uint8Array }[]} files
 * @returns {Promise<Uint8Array>}
 */
export const zipOf = async (files) => {
  const { default: JSZip } = await import('jszip');
  const zip = new JSZip();
  for (const { name, data } of files) {
    // Whatever is not text is a photo, and compressed already.
    zip.file(name, data, { compression: typeof data === 'string' ? 'DEFLATE' : 'STORE' });
  }
  return zip.generateAsync({ type: 'uint8array' });
};
