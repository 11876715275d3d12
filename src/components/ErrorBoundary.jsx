import {Component, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {usePlatform} from '../context/PlatformContext';
import {resetCache} from '../store/sessionSlice';
import ErrorState from './ui/ErrorState';
import RootHeader from './ui/RootHeader';
import Screen from './ui/Screen';

/** Catches a failed render. Trying again drops the cache, whose data could repeat it at every start. */
export default class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    return this.state.hasFailed ? (
      <FailureScreen onReset={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}

function FailureScreen({onReset}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {splashScreen} = usePlatform();

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <Screen header={<RootHeader title={t('auth.welcome.brand')} />}>
      <ErrorState
        title={t('app.crash.title')}
        error={{message: t('app.crash.message')}}
        onRetry={() => dispatch(resetCache()).then(onReset)}
      />
    </Screen>
  );
}
