import type {Chinese} from '../types';

export const files: Chinese['files'] = {
  import: {
    title: {contacts: '导入往来名单', products: '导入商品'},
    lead: '把现成的表格搬进来',
    about: {
      contacts:
        '选一个有“名称”列的 .xlsx 或 .csv 文件，电话、期初余额、类型、备注也会一起读入。表头中英文都可以。',
      products:
        '选一个有“名称”和“单位”列的 .xlsx 或 .csv 文件，单价、期初数量、进价也会一起读入。表头中英文都可以。',
    },
    safe: '导入前可以逐行核对。同一个文件导入两次，不会重复添加。',
    kind: '没写类型的行算作',
    encoding: '选一种编码，让名称不是乱码',
    encodings: {gb18030: '简体', big5: '繁体', 'windows-1252': '西文'},
    template: '获取模板',
    choose: '选择文件',
    chooseAnother: '换个文件',
    confirm_other: '导入 {{count}} 行',
    done_other: '已导入 {{count}} 行。',
    toAdd: '将导入的行数',
    added: '已导入的行数',
    nothingNew: '这个文件里没有可添加的内容。',
    skipped_other:
      '有 {{count}} 行有问题，不会导入。改好后再导入一次即可，不会重复添加。',
    ignored: '这些列不会导入：{{columns}}',
    openings: {contacts: '期初余额合计', products: '库存金额合计'},
    rows: '筛选',
    row: '第 {{row}} 行',
    statuses: {
      bad: '有问题',
      new: '新增',
      opening: '只补期初',
      exists: '已存在',
    },
    fault: '{{column}}“{{value}}”：{{reason}}',
    blankFault: '{{column}}：{{reason}}',
    at: '{{fault}}位置：{{at}}',
    tooLarge:
      '一个文件最多 {{rows}} 行、{{megabytes}} MB（解压后也算）。请拆开，或另存为 .csv。',
    columns: {
      name: '名称',
      kind: '类型',
      phone: '电话',
      note: '备注',
      balance: '期初余额',
      unit: '单位',
      price: '单价',
      qty: '期初数量',
      unitCost: '进价',
      value: '库存金额',
    },
    fileFaults: {
      unreadable:
        '这不是 .xlsx 或 .csv 文件，或者文件已损坏、设了密码。请另存为 .xlsx。',
      unknown_encoding:
        '认不准文件的文字编码。请选一种编码，或另存为 .xlsx 或“CSV UTF-8”。',
      open_quote: '文件里有一个引号没有配对。',
      no_header: '找不到“名称”等必需的表头。可以照着模板填。',
      repeated_column: '有两列意思相同。请删掉一列或改个表头。',
      several_sheets: '好几张工作表里都有这样的名单。请分成几个文件导入。',
    },
    rowReasons: {
      unknown_kind: '请写客户、货主或供应商。',
      unknown_unit: '请写斤、公斤、箱或个。',
      phone_rounded:
        '电话号码被表格当成数字舍入了。请把这一列设为文本后重新输入。',
      name_in_use:
        '档口里已有同名的人，分不清是不是同一个。请给两边都填上电话，或改个名称。',
      value_mismatch: '库存金额不等于数量乘进价。',
      extra_cells: '这一行的格数比表头多。内容里有分隔符的，请加上引号。',
    },
  },
  export: {
    title: '导出账本',
    books: '表格',
    booksHint:
      '把所选日期的账导出为一个 .xlsx 文件，往来、销售单、进货单、收支记录、库存各一张表。',
    saveBooks: '导出表格',
    unsent: '还有待同步的记录，不会包含在导出的文件里。',
    journal: '给会计的日记账',
    journalHint: '开账以来的全部记录，纯文本格式，可用 hledger 打开。',
    saveJournal: '导出日记账',
  },
};
