declare module 'exiftool-vendored.pl' {
  /** The path of the Perl script. */
  const path: string;
  export default path;
}
