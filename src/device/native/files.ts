import type { Files } from '../files';
import { formWith, saveCopy, share } from './files/outgoing';
import { pickers } from './files/pickers';
import { scratch } from './files/scratch';
import { shelves } from './files/shelves';
import { PdfView, Scanner } from './files/views';

export const files: Files = { pickers, scratch, shelves, formWith, saveCopy, share, PdfView, Scanner };
