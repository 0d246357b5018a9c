import { Component } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';
export const PROVIDER_DEFAULT = undefined;
export const Marker = View;

export default class MapView extends Component<MapViewProps> {
  animateToRegion = jest.fn();

  componentDidMount() {
    this.props.onMapReady?.();
  }

  render() {
    return <View testID="map" {...this.props} />;
  }
}
