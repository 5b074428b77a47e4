import type { ReactElement } from 'react';
import { colors } from '@/constants/colors';
import { typeScale } from '@/constants/type';

const { fontFamily, fontSize } = typeScale.ghost;

// Generated content, so that find-in-page and contrast checkers take the word for the decoration it is.
const CSS = `[data-ghost]::after {
  content: attr(data-ghost);
  display: block;
  font: ${fontSize}px/1 ${fontFamily};
  color: ${colors.ghost};
  white-space: nowrap;
  text-size-adjust: 100%;
}`;

export function GhostWord({ word }: { word: string }): ReactElement {
  return (
    <>
      <style href="ghost-word" precedence="default">
        {CSS}
      </style>
      <div aria-hidden data-ghost={word} />
    </>
  );
}
