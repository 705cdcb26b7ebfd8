import { parentPort } from 'node:worker_threads';
import { newPaper } from '../../../pdf/paper.js';
import { drawTables } from '../../../pdf/tables.js';
import { drawCards } from './drawCards.js';
import { drawSigns } from './drawSigns.js';

parentPort.on('message', async ({ size, content }) => {
  const paper = newPaper({ size, title: `${content.event.name}: ${content.title}` });
  const draw = content.cards ? drawCards : content.signs ? drawSigns : drawTables;
  draw(paper, content);
  parentPort.postMessage(await paper.finish());
});
