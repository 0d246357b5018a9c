import { format } from 'date-fns/format';

const WIDTH = 720;
const MARGIN = 60;
const LINE_HEIGHT = 58;

/** Draws the receipt of a fictional café and returns it as a data URL. */
export function drawSampleReceipt(date: Date): string {
  const heading = ['Cafe Miradouro', 'Rua das Flores 12, Lisboa', format(date, 'dd/MM/yyyy HH:mm'), ''];
  const rows = [
    ['Grilled sardines', '14.50'],
    ['Tomato salad', '6.00'],
    ['Lemonade', '3.20'],
    ['', ''],
    ['TOTAL EUR', '23.70'],
    ['Cash', '30.00'],
    ['Change', '6.30'],
  ] as const;
  const height = (heading.length + rows.length + 2) * LINE_HEIGHT;
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the browser has no 2D canvas');
  const getBaseline = (lineIndex: number): number => (lineIndex + 1.7) * LINE_HEIGHT;

  context.fillStyle = '#fffdf7';
  context.fillRect(0, 0, WIDTH, height);
  Object.assign(context, { fillStyle: '#222222', font: '36px DMSans_500Medium', textAlign: 'center' });
  heading.forEach((text, index) => context.fillText(text, WIDTH / 2, getBaseline(index)));
  rows.forEach(([label, amount], index) => {
    context.textAlign = 'left';
    context.fillText(label, MARGIN, getBaseline(heading.length + index));
    context.textAlign = 'right';
    context.fillText(amount, WIDTH - MARGIN, getBaseline(heading.length + index));
  });
  return canvas.toDataURL('image/png');
}
