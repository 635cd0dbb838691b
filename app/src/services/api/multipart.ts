import type {Upload} from './routes';

/** React Native's `FormData` takes only files on disk, and ours are bytes from the database. */
export function multipart(
  {name, type, bytes}: Upload,
  boundary: string,
): {data: ArrayBuffer; contentType: string} {
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `--${boundary}\r\n` +
      `Content-Disposition: form-data; name="file"; filename="${encodeURIComponent(name)}"\r\n` +
      `Content-Type: ${type}\r\n\r\n`,
  );
  const foot = encoder.encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + bytes.length + foot.length);
  body.set(head);
  body.set(bytes, head.length);
  body.set(foot, head.length + bytes.length);
  return {
    data: body.buffer,
    contentType: `multipart/form-data; boundary=${boundary}`,
  };
}
