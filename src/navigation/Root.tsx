import { Provider } from 'react-redux';
import { WorkspaceContext } from '@viewmodels/core/useWorkspace';
import { useHasMember, useSessionState } from '@viewmodels/shell/useShell';
import { MembershipGate } from '@views/session/MembershipGate';
import { Opening } from '@views/shell/Opening';
import { Gate } from './Gate';
import { Shell } from './Shell';

function MemberApp() {
  return (
    <MembershipGate>{useHasMember() ? <Shell /> : <Opening />}</MembershipGate>
  );
}

export function Root() {
  const session = useSessionState();
  if (session.phase === 'failed') throw session.cause;
  if (session.phase === 'opening') return <Opening />;
  if (session.phase !== 'inside') return <Gate />;
  return (
    <WorkspaceContext
      key={JSON.stringify(session.account)}
      value={session.workspace}
    >
      <Provider store={session.workspace.store}>
        <MemberApp />
      </Provider>
    </WorkspaceContext>
  );
}
