import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** The part of expo-file-system that the app uses, on this computer's disk. */
export const Paths = { document: null, cache: null };

class Location {
  constructor(base, ...names) {
    this.path = path.join(fileURLToPath(base.uri ?? base), ...names);
    this.uri = pathToFileURL(this.path).href;
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete = () => fs.rmSync(this.path, { recursive: true });
}

export class File extends Location {
  copy = async (target) => fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  write = (bytes) => fs.writeFileSync(this.path, bytes);
  bytes = async () => fs.readFileSync(this.path);
  create = () => fs.mkdirSync(path.dirname(this.path), { recursive: true });
}

export class Directory extends Location {
  create = () => fs.mkdirSync(this.path, { recursive: true });
  list = () => fs.readdirSync(this.path).map((name) => new File(this, name));
}

/** What the picker gives: a file that it has put in the cache folder. */
export const pickedPhoto = () => {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('a fish');
  return { canceled: false, assets: [{ uri: file.uri, width: 300, height: 200 }] };
};
