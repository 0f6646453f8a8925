/** An in-memory replacement for the parts of expo-file-system that the app uses. */
export const contentsByUri = new Map();

export const Paths = { document: { uri: 'file:///documents/' }, cache: { uri: 'file:///cache/' } };

const directoryUris = new Set();

export function resetFileSystem() {
  contentsByUri.clear();
  directoryUris.clear();
  directoryUris.add(Paths.document.uri).add(Paths.cache.uri);
}

function getContent(uri) {
  if (!contentsByUri.has(uri)) throw new Error(`file ${uri} does not exist`);
  return contentsByUri.get(uri);
}

export class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}${name}/`;
  }

  get exists() {
    return [...contentsByUri.keys()].some((uri) => uri.startsWith(this.uri));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of contentsByUri.keys()) {
      if (uri.startsWith(this.uri)) contentsByUri.delete(uri);
    }
  }

  create() {
    directoryUris.add(this.uri);
  }
}

export class File {
  constructor(parentOrUri, name) {
    this.uri = name === undefined ? parentOrUri : parentOrUri.uri + name;
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  get size() {
    return getContent(this.uri).length;
  }

  write(content, options) {
    const directoryUri = this.uri.replace(/[^/]+$/, '');
    if (!directoryUris.has(directoryUri)) throw new Error(`${directoryUri} does not exist`);
    contentsByUri.set(this.uri, Buffer.from(content, options?.encoding));
  }

  async base64() {
    return getContent(this.uri).toString('base64');
  }

  delete() {
    getContent(this.uri);
    contentsByUri.delete(this.uri);
  }

  open() {
    const content = getContent(this.uri);
    return {
      offset: 0,
      readBytes(length) {
        return content.subarray(this.offset, this.offset + length);
      },
      close() {},
    };
  }
}
