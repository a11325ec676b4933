import type { JoinTabs } from './ports';

export const joinTabs: JoinTabs = <Message>(
  name: string,
  onMessage: (message: Message) => void,
) => {
  let channel: BroadcastChannel | null = new BroadcastChannel(name);
  channel.onmessage = ({ data }: MessageEvent<Message>) => onMessage(data);
  return {
    exclusively: async work => await navigator.locks.request(name, work),
    tellOthers: message => channel?.postMessage(message),
    close() {
      channel?.close();
      channel = null;
    },
  };
};
