const PROVINCE_PREFIX = /^(?:.{2,3}省|(?:内蒙古|广西|西藏|宁夏|新疆)(?:.{0,3}自治区)?)(?=.{2})/;
const ETHNIC_GROUPS = '朝鲜|土家|布依|哈尼|傈僳|蒙古|哈萨克|柯尔克孜|景颇|[傣藏苗彝壮白回侗羌]';
const DIVISION_SUFFIX = new RegExp(
  `^(.{2,}?)(?:(?:(?:${ETHNIC_GROUPS})族?|维吾尔)*自治[州区]|特别行政区|地区|林区|[市省盟])$`,
);

/** Drops the province and the kind of division: 广东省深圳市 gives 深圳. Other text is unchanged. */
export function shortenChinesePlaceName(placeName: string): string {
  const shortName = placeName.replace(DIVISION_SUFFIX, '$1');
  return shortName.replace(PROVINCE_PREFIX, '');
}
