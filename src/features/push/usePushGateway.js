import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { refreshResources } from '../../services/resource';
import { getServices } from '../../services/runtime';
import { useSession } from '../../services/session';

/**
 * The app's side of the PushGateway interface. The server's side is `send(userId, payload)`.
 *
 * @typedef {object} PushGateway
 * @property {(session: { userId: string, token: string }) => Promise<'granted' | 'denied'>} register
 *   Asks for permission and starts delivery to this phone.
 * @property {() => void} unregister Stops delivery to this phone. It must work offline.
 * @property {(handler: (event: { payload: object, wasOpened: boolean }) => void) => () => void} onReceive
 *   Reports each push on arrival, and again when she taps it. Returns a function that removes `handler`.
 */

/** `permission` is granted, denied or unavailable. Unless it is granted, there are badges only. */
export const usePushPermission = create(() => ({ permission: 'unavailable' }));

/** Registers the handed-in gateway, if any, and opens the screen of a tapped push. */
export const usePushGateway = pushTargets => {
  const navigation = useNavigation();
  const token = useSession(session => session.token);
  const userId = useSession(session => session.account?.id);

  useEffect(() => {
    const { push } = getServices();
    if (!push || !token) return undefined;
    const removeHandler = push.onReceive(({ payload, wasOpened }) => {
      const target = pushTargets[payload.type]?.(payload.subjectId);
      if (wasOpened && target) navigation.navigate(...target);
      else refreshResources();
    });
    push.register({ userId, token }).then(
      permission => usePushPermission.setState({ permission }),
      () => usePushPermission.setState({ permission: 'unavailable' }),
    );
    return () => {
      removeHandler();
      push.unregister();
    };
  }, [navigation, pushTargets, token, userId]);
};
