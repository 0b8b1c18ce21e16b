import type { Unsubscribe } from '~/shared/device';

/** Calls `proceed` to let the operation run. */
export type Interceptor<Input, Output> = (
  input: Input,
  proceed: () => Promise<Output>
) => Promise<Output>;

/** Wraps an asynchronous operation. The interceptor that was added last runs first. */
export class InterceptorChain<Input, Output> {
  private readonly interceptors = new Set<Interceptor<Input, Output>>();

  /** Applies `interceptor` to the first `count` operations whose input satisfies `isMatch`. */
  addInterceptor(
    interceptor: Interceptor<Input, Output>,
    isMatch: (input: Input) => boolean,
    count = Infinity
  ): Unsubscribe {
    let remainingCount = count;
    const interceptIfMatching: Interceptor<Input, Output> = (input, proceed) => {
      if (remainingCount === 0 || !isMatch(input)) return proceed();
      remainingCount -= 1;
      return interceptor(input, proceed);
    };
    this.interceptors.add(interceptIfMatching);
    return () => this.interceptors.delete(interceptIfMatching);
  }

  runOperation(input: Input, operation: () => Promise<Output>): Promise<Output> {
    const wrapped = [...this.interceptors].reduce<() => Promise<Output>>(
      (proceed, interceptor) => () => interceptor(input, proceed),
      operation
    );
    return wrapped();
  }
}
