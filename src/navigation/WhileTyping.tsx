import { useRef, useState, type ReactNode } from 'react';
import { TypingListener } from '@ui/overlays/confirmLeaving';

/** Keeps what it last showed for as long as a sheet inside it holds unsaved typing. */
export function WhileTyping({ children }: { children: ReactNode }) {
  const [typing, setTyping] = useState(false);
  const shown = useRef(children);
  if (!typing) shown.current = children;
  return <TypingListener value={setTyping}>{shown.current}</TypingListener>;
}
