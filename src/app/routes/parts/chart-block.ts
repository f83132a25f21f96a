import { Component, computed, effect, ElementRef, inject, input } from '@angular/core';
import {
  type Block,
  type Bracket,
  bracketText,
  type Row,
  type Word,
} from '../../models/chordpro/chart';
import type { Transposition } from '../../models/chordpro/note';
import { NearScreen } from './near-screen';

type BracketNodes = [Bracket, Text][];

function element(tag: 'div' | 'span', className: string, ...children: (Node | string)[]) {
  const node = document.createElement(tag);
  node.className = className;
  node.append(...children);
  return node;
}

function wordElement(word: Word, nodes: BracketNodes): HTMLElement {
  const segments = word.map(({ bracket, text }) => {
    if (!bracket) return text;
    const name = document.createTextNode('');
    nodes.push([bracket, name]);
    const above = element('span', bracket.chords ? 'chord' : 'remark', name);
    if (bracket.chords) above.dataset['testid'] = 'chord';
    return element('span', 'segment', above, text);
  });
  return element('span', word.length > 1 ? 'word joined' : 'word', ...segments);
}

function rowElement({ kind, chorus, words }: Row, nodes: BracketNodes): HTMLElement {
  const className = `row ${kind}${chorus ? ' chorus' : ''}`;
  return element('div', className, ...words.map((word) => wordElement(word, nodes)));
}

/**
 * One block of a chart. Its elements are built directly, which is several times faster than a
 * template with a view for each word, and a transposition rewrites only the chords' text.
 */
@Component({
  selector: 'app-chart-block',
  template: '',
  hostDirectives: [NearScreen],
})
export class ChartBlock {
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly near = inject(NearScreen).near;

  readonly block = input.required<Block>();
  readonly transposition = input.required<Transposition>();
  /** Whether it is laid out even when far from the screen. */
  readonly eager = input.required<boolean>();

  private readonly wanted = computed(() => this.eager() || this.near());
  private readonly content = computed(() => {
    const nodes: BracketNodes = [];
    return this.wanted()
      ? { rows: this.block().rows.map((r) => rowElement(r, nodes)), nodes }
      : null;
  });

  /** The elements of its rows, or none while it is far from the screen. */
  readonly rows = computed(() => this.content()?.rows ?? []);

  constructor() {
    effect(() => {
      const transposition = this.transposition();
      for (const [bracket, node] of this.content()?.nodes ?? []) {
        node.data = bracketText(bracket, transposition);
      }
    });
    effect(() => {
      const rows = this.rows();
      this.host.style.height = rows.length > 0 ? '' : this.heightWhileEmpty();
      this.host.replaceChildren(...rows);
    });
  }

  /** The height that it had, or else a guess, in ems so that it follows the zoom. */
  private heightWhileEmpty(): string {
    if (!this.host.hasChildNodes()) return `${Math.max(100, this.block().rows.length * 2.5)}em`;
    return `${this.host.offsetHeight / parseFloat(getComputedStyle(this.host).fontSize)}em`;
  }
}
