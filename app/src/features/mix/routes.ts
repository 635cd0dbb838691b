import type {Period} from '@coffee/domain';

declare global {
  interface StackRoutes {
    ProductMix: Period;
  }
}
