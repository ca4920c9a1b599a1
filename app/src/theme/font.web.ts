export const fontFamily =
  'Roboto, "PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC", sans-serif';
