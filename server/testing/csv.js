/** Posts `content` (a string, a Buffer or an array of lines) to the import route at `url`. */
export function postCsv(server, url, content, contentType = 'text/csv') {
  const body = Array.isArray(content) ? content.join('\n') : content;
  return server.admin.post(url, body, { headers: { 'content-type': contentType } });
}
