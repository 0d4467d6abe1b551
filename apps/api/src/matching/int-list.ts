/** A growing list of integers at four bytes each, outside the garbage-collected heap. */
export class IntList {
  values = new Int32Array(8);
  length = 0;

  /** Adds zeros, and gives the position of the first. */
  extend(count: number): number {
    const start = this.length;
    this.length += count;
    if (this.length > this.values.length) {
      const larger = new Int32Array(Math.ceil(this.length * 1.5));
      larger.set(this.values);
      this.values = larger;
    }
    return start;
  }

  push(value: number): void {
    const position = this.extend(1);
    this.values[position] = value;
  }
}
