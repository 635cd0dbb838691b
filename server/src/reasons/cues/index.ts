import type {Reason} from '@coffee/domain';
import type {Cues} from '../phrases';
import {manner} from './manner';
import {packaging} from './packaging';
import {taste} from './taste';
import {temperature} from './temperature';
import {value} from './value';
import {wait} from './wait';
import {wrongOrder} from './wrongOrder';

export const CUES: Record<Reason, Cues> = {
  wait,
  temperature,
  taste,
  wrong_order: wrongOrder,
  manner,
  value,
  packaging,
};
