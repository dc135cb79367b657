import { cachePath, sweep } from '@device/files';
import { randomId } from '@device/random';

const PREFIX = 'nogoya-work-';

/** A new path for a passing copy of a file, or of a part of it. */
export const workPath = (ending = '') => cachePath(PREFIX + randomId() + ending);

/** Removes those that a kill left, which would outlive a withdrawal. */
export const removeWorkFiles = () => sweep(path => path.includes(PREFIX));
