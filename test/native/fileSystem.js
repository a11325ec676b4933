// @dr.pogodin/react-native-fs over a temporary folder. Like iOS, it neither copies nor moves over a file.
const fs = require('node:fs');
const { tmpdir } = require('node:os');

const root = `${tmpdir()}/wrenchwell-${require('node:crypto').randomUUID()}`;
const bare = path => path.replace(/^file:\/\//, '');
const copyFile = async (from, to) =>
  fs.copyFileSync(bare(from), bare(to), fs.constants.COPYFILE_EXCL);

module.exports = {
  DocumentDirectoryPath: `${root}/documents`,
  CachesDirectoryPath: `${root}/caches`,
  TemporaryDirectoryPath: `${root}/tmp`,
  sandbox: root,
  copyFile,
  exists: async path => fs.existsSync(bare(path)),
  mkdir: async path => void fs.mkdirSync(bare(path), { recursive: true }),
  stat: async path => fs.statSync(bare(path)),
  unlink: async path => fs.rmSync(bare(path), { recursive: true }),
  moveFile: (from, to) => copyFile(from, to).then(() => fs.rmSync(bare(from))),
  readDir: async folder =>
    fs.readdirSync(folder).map(name => {
      const path = `${folder}/${name}`;
      return { name, path, mtime: fs.statSync(path).mtime };
    }),
  downloadFile: jest.fn(),
};
