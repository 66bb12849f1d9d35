// Plain JavaScript: a worker thread loads this file directly, from source and from the build.
import { compareSync, hashSync } from 'bcryptjs';

export function hashCode({ code, cost }) {
  return hashSync(code, cost);
}

export function compareCode({ code, hash }) {
  return compareSync(code, hash);
}
