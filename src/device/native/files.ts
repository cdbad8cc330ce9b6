import type { Files } from '../files';
import { formWith, saveCopy, share } from './files/outgoing';
import { PdfView } from './files/PdfView';
import { pickers } from './files/pickers';
import { Scanner } from './files/Scanner';
import { scratch } from './files/scratch';
import { shelves } from './files/shelves';

export const files: Files = { pickers, scratch, shelves, formWith, saveCopy, share, PdfView, Scanner };
