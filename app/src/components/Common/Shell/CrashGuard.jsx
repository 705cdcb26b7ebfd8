import { hide as hideSplash } from 'expo-splash-screen';
import { Component } from 'react';
import { View } from 'react-native';
import styles from '../../../styles/Common/states.styles';
import Empty from '../Empty';

export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch() {
    hideSplash();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.crash}>
        <Empty
          icon="alert-circle-outline"
          tint="neutral"
          title="Something went wrong"
          message="Your saved scores are safe on this phone."
          action={{ label: 'Start again', onPress: () => this.setState({ crashed: false }) }}
        />
      </View>
    );
  }
}
