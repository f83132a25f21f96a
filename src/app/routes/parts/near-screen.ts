import { afterNextRender, DestroyRef, Directive, ElementRef, inject, signal } from '@angular/core';

/** Tells whether its element is within a screen's height of the visible part of its scroller. */
@Directive({ selector: '[appNearScreen]', exportAs: 'nearScreen' })
export class NearScreen {
  readonly near = signal(false);

  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    let observer: IntersectionObserver | undefined;
    afterNextRender(() => {
      observer = new IntersectionObserver(
        (entries) => this.near.set(entries.at(-1)?.isIntersecting ?? false),
        { root: element.closest('.content, .scroller'), rootMargin: '100% 0px' },
      );
      observer.observe(element);
    });
    inject(DestroyRef).onDestroy(() => observer?.disconnect());
  }
}
