import { Directive, ElementRef, inject } from '@angular/core';

/**
 * The second half of a double tap counts only on the control that got the first. Otherwise it
 * would hit whatever the first had brought under the finger: the next page's bin, or Save.
 */
@Directive()
export class DoubleTapGuard {
  private first: Element | null = null;

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    host.addEventListener('click', (event) => this.check(event), { capture: true });
  }

  private check(event: MouseEvent): void {
    const target = event.target as Element;
    const control = target.closest('button, label') ?? target;
    if (event.detail === 2 && control !== this.first) {
      event.preventDefault();
      event.stopPropagation();
    }
    this.first = control;
  }
}
