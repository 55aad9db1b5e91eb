import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, StateView} from '../components';
import {useServices} from '../context/ServicesContext';

function RecoveryScreen({onRestart}) {
  const {t} = useTranslation();
  const {drafts} = useServices();

  // Home reopens an unconfirmed draft, which would repeat the error if the draft caused it.
  async function handleRestart() {
    await drafts
      .discard()
      .catch(error => console.warn('Discarding the draft failed', error));
    onRestart();
  }

  return (
    <Screen background="surface" centered>
      <StateView
        large
        icon="lifebuoy"
        tone="warning"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{label: t('recovery.restart'), onPress: handleRestart}}
      />
    </Screen>
  );
}

/** Replaces the screens after a render error. The services above it keep sending the outbox. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return (
        <RecoveryScreen onRestart={() => this.setState({hasError: false})} />
      );
    }
    return this.props.children;
  }
}
