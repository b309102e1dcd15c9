import { resolveTextScale } from './typography';

describe('resolveTextScale', () => {
  it('follows the phone', () => {
    expect(resolveTextScale('system', 1.3)).toBe(1.3);
  });

  it('limits the phone’s scale to 200%', () => {
    expect(resolveTextScale('system', 3.1)).toBe(2);
  });

  it('ignores the phone when a size is chosen', () => {
    expect(resolveTextScale('large', 2)).toBe(1.25);
  });
});
