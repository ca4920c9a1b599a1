/** Base64 by path. */
const files = new Map();
const under = path => [...files.keys()].filter(each => each.startsWith(path));

module.exports = {
  CachesDirectoryPath: '/caches',
  exists: async path => under(path).length > 0,
  mkdir: async () => {},
  unlink: async path => under(path).forEach(each => files.delete(each)),
  writeFile: async (path, base64) => files.set(path, base64),
  readFile: async path => files.get(path),
};
