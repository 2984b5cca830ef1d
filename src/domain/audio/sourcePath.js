const FILE_SCHEME = 'file://';

/** react-native-fs takes a `content:` URI as it is, but does not decode a `file:` URI. */
export const getSourcePath = uri =>
  uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;

// On iOS /var is a symbolic link to /private/var, and paths come in both forms.
const normalizePath = path =>
  path.replace(/^\/private\//, '/').replace(/\/$/, '');

export const isInsideDirectory = (path, directory) =>
  !path.includes('/../') &&
  normalizePath(path).startsWith(`${normalizePath(directory)}/`);
