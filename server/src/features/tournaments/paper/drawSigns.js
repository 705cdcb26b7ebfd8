import { across, down, drawHalves, inset } from '../../../pdf/paper.js';

export function drawSigns(paper, { event, signs }) {
  drawHalves(paper, signs, ({ riders, time, hole }, half) => {
    const [frame, foot] = down(inset(half, 24, 18), [null, 10]);
    const [head, names, start] = down(frame, [68, null, 66]);
    const [name, facts] = down(inset(head, 18, 10), [28, null]);
    paper.write(event.name, name, { size: 20, weight: 'bold', ink: 'accent', align: 'centre' });
    paper.write(event.facts, facts, { size: 10, ink: 'second', align: 'centre' });
    paper.underline(inset(head, 18, 0), 'edge');

    down(
      inset(names, 18, 14),
      riders.map(() => null),
    ).forEach((box, at) => {
      const [rider, team] = down(box, [null, riders[at].team ? 24 : 0]);
      paper.write(riders[at].name, rider, { size: 48, weight: 'bold', align: 'centre' });
      paper.write(riders[at].team, { ...team, y: team.y - 4 }, { size: 15, ink: 'second', align: 'centre' });
    });

    paper.fill(start, 'well');
    const [timeBox, holeBox] = across(start, [null, null]);
    paper.write(time, timeBox, { size: 36, weight: 'bold', align: 'centre' });
    paper.write(`Hole ${hole}`, holeBox, { size: 36, weight: 'bold', align: 'centre' });
    paper.outline([frame], 'ink', 1.5);
    paper.writeStandInNote(foot);
  });
}
