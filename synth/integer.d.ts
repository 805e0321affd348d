/** A 32-bit integer in the compiled synthesizer. AssemblyScript compiles `number` to a 64-bit float. */
type i32 = number;
