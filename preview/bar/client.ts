// Runs in the browser, beside the app. It is served on its own, so it may import only types.
import type { BarPress, BarRow, BarSection, SectionId, ToBar } from './types';

const PHONE_KEY = 'preview.phoneId';
const socket = new WebSocket(`ws://${location.host}/preview/bar`);
const drawn = new Map<SectionId, { view: string; element: HTMLElement }>();

function make<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

const summary = make('span', {});
const handle = make('button', { className: 'handle' }, make('b', {}, 'Simulator'), summary);
const notice = make('p', { className: 'notice', role: 'status' });
const intro = make('p', {}, 'Not part of the app. It stands in for the phone’s Settings and the equipment around you.');
const panel = make('div', { className: 'panel' }, intro, notice);
const bar = make('aside', { id: 'simulator', ariaLabel: 'Simulator' }, handle, panel);

function unfold(open: boolean): void {
  document.documentElement.classList.toggle('simulator-open', open);
  handle.ariaExpanded = String(open);
  visualViewport?.dispatchEvent(new Event('resize'));
}

function drawRow(section: SectionId, { title, details = [], input, buttons = [] }: BarRow): HTMLElement {
  const box = make('input', { ariaLabel: input, placeholder: input, hidden: !input });
  const words = make('div', {}, make('b', {}, title), ...details.map((line) => make('small', {}, line)), box);
  const controls = buttons.map(({ label, returnsToApp }) => {
    function onclick(): void {
      socket.send(JSON.stringify({ section, row: title, button: label, typed: box.value } satisfies BarPress));
      if (returnsToApp) unfold(false);
    }
    return make('button', { ariaLabel: `${label}: ${title}`, onclick }, label);
  });
  return make('li', {}, words, ...controls);
}

/** An unchanged section is left alone, so that it keeps its focus and typed text. */
function drawSection(section: BarSection): void {
  const view = JSON.stringify(section);
  const element = drawn.get(section.id)?.element ?? panel.appendChild(make('section', {}));
  if (drawn.get(section.id)?.view === view) return;
  element.replaceChildren(
    make('h2', {}, section.title),
    make('p', {}, section.hint ?? ''),
    make('ul', {}, ...section.rows.map((row) => drawRow(section.id, row))),
  );
  drawn.set(section.id, { view, element });
}

function noteRestart(phoneId: string): void {
  const previous = localStorage.getItem(PHONE_KEY) ?? phoneId;
  localStorage.setItem(PHONE_KEY, phoneId);
  const appHasData = localStorage.length > 1;
  if (previous === phoneId || !appHasData) return;
  notice.textContent =
    'The preview was restarted: saved passwords are gone, and simulated equipment is new again. ' +
    'Press “Start over”, below, to clear sites from before.';
  unfold(true);
}

function comeForward(id: SectionId): void {
  const element = drawn.get(id)?.element;
  unfold(true);
  element?.scrollIntoView({ block: 'start' });
  element?.animate({ backgroundColor: ['#FFE08A', '#FFFFFF'] }, 2500);
}

function erase(): void {
  // The app may save again at any moment until the page is gone.
  addEventListener('pagehide', () => localStorage.clear());
  socket.onclose = () => location.assign('/');
}

socket.onmessage = ({ data }) => {
  const message: ToBar = JSON.parse(data);
  if ('erase' in message) return erase();
  if ('show' in message) return comeForward(message.show);
  summary.textContent = message.summary;
  message.sections.forEach(drawSection);
  noteRestart(message.phoneId);
};
socket.onclose = () => (summary.textContent = 'Stopped. Run npm start again, then reload.');
handle.onclick = () => unfold(handle.ariaExpanded !== 'true');

// React Native measures the screen by the visual viewport, of which the app has only a part.
const app = document.getElementById('root');
Object.defineProperties(visualViewport, {
  width: { get: () => app?.clientWidth },
  height: { get: () => app?.clientHeight },
});
document.body.append(bar);
unfold(false);
