import { doc, updateDoc } from 'firebase/firestore';
import type { Backend } from '../firebase/backend';

export const markRead = ({ firestore }: Backend, id: string) =>
  updateDoc(doc(firestore, 'notifications', id), { read: true });
