import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { TYPE } from '../constants/theme.js';
import { usePaint } from './usePaint.js';

const styles = StyleSheet.create(TYPE);

/** `ink` names one of the theme's colours. */
const textIn = (type, usualInk = 'onSurface', role) =>
  memo(function TypeText({ ink = usualInk, style, ...props }) {
    return <Text role={role} style={[styles[type], usePaint().ink[ink], style]} {...props} />;
  });

export const Title = textIn('title', 'onSurface', 'heading');
export const Timer = textIn('timer', 'onSurface', 'timer');
export const Figure = textIn('figure');
export const Strong = textIn('strong');
export const Body = textIn('body');
export const Label = textIn('label');
export const Quiet = textIn('quiet', 'onSurfaceVariant');
export const Small = textIn('small');
