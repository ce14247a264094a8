export const transfer = {
  import: '导入',
  export: '导出',
  jobs: {
    reading: '正在读取文件',
    importing: '正在导入联系人',
    exporting: '正在导出联系人',
  },
  home: {
    importTitle: '从文件添加联系人',
    importMessage:
      '支持从其他手机、iCloud、Google 或 Outlook 导出的 vCard（.vcf）文件。添加之前，你可以先查看文件内容。',
    chooseFile: '选择文件',
    allContacts: '全部联系人',
    nothingToExport: '还没有可导出的联系人。',
    exportFootnote: '如果只想导出一部分人，请到“联系人”页多选后导出。',
  },
  chooseAnotherFile: '选择其他文件',
  failures: {
    fileSize: {
      title: '文件太大',
      message: '最多可导入 %{megabytes} MB 的文件。请分批导出，或导出时不包含头像。',
    },
    cardCount: {
      title: '文件中的联系人太多',
      message: '每个文件最多可导入 %{cardCount} 位联系人，请分批导出。',
    },
    noCards: {
      title: '文件中没有联系人',
      message: '“%{fileName}”里没有 vCard 名片。请重新导出，并选择 vCard（.vcf）格式。',
    },
    unreadable: {
      title: '无法打开文件',
      message: '如果“%{fileName}”保存在云端，请先下载到手机再试。',
    },
    interrupted: {
      title: '导入没有完成',
      message: '请确认手机还有可用空间，然后再次导入“%{fileName}”。联系人不会重复添加。',
    },
  },
  counts: {
    new: '新联系人',
    added: '已添加',
    present: '已存在',
    skipped: '已跳过',
  },
  preview: {
    title: { other: '%{count} 位新联系人' },
    nothingNew: '没有新联系人',
    newContacts: '新联系人',
    importContacts: { other: '导入 %{count} 位联系人' },
    updateContacts: { other: '更新 %{count} 位联系人' },
    sameName: '同名',
    footnote: '聊天账号、纪念日、第二家公司等信息不会导入。',
  },
  notices: {
    lostNotes: {
      other: '当前版本无法保存备注，%{count} 位联系人的备注不会导入。如果还需要，请保留这个文件。',
    },
    limitedAccess: '九键拨号只能看到部分联系人，可能会重复添加已有的联系人。',
    namesakes: {
      other:
        '%{count} 位联系人与现有联系人同名，但资料不同，会单独添加，之后可在“重复联系人”中合并。',
    },
    supplements: { other: '%{count} 位已有的联系人会从文件中补上缺少的头像或分组。' },
    unreadableBirthdays: { other: '%{count} 个生日的日期无法准确识别，不会导入。' },
  },
  summary: {
    completed: '导入完成',
    stopped: '导入已停止',
    resume: '再次导入同一个文件即可添加其余联系人，不会重复添加。',
    updated: { other: '已为 %{count} 位已有的联系人补上头像或分组。' },
    accessLost: '九键拨号已无法访问通讯录，导入已停止。',
    reviewDuplicates: '查看重复联系人',
  },
  cardPosition: '文件中的第 %{position} 张名片',
  problems: {
    unterminated: {
      title: '已跳过：名片不完整',
      fix: '资料可能有缺失，请重新导出或下载文件。',
    },
    missingBegin: {
      title: '已跳过：名片缺少开头',
      fix: '文件有一部分丢失了，请重新导出或下载。',
    },
    noIdentity: {
      title: '已跳过：没有姓名或号码',
      fix: '联系人至少要有姓名、公司、电话或邮箱。请在原来的设备或应用中补上，再重新导出。',
    },
    groupCard: {
      title: '已跳过：这是分组，不是联系人',
      fix: '你可以在“管理”的“分组”中重新创建。',
    },
    invalidEncoding: {
      title: '已跳过：文字会变成乱码',
      fix: '文字不是 UTF-8 编码，文件也没有正确标明所用的编码（如 GBK）。请用 UTF-8 重新导出，或用文本编辑器另存为 UTF-8。',
    },
    unknownCharset: {
      title: '已跳过：无法识别文字编码',
      fix: '名片使用了不支持的编码，请用 UTF-8 重新导出。',
    },
    writeRefused: {
      title: '已跳过：通讯录拒绝写入',
      fix: '所在账户可能已满或是只读的。请检查手机的通讯录设置，然后再次导入。',
    },
    partlySaved: {
      title: '已添加，但部分资料未保存',
      fix: '通讯录没有保存全部内容。请核对这些联系人，并保留这个文件。',
    },
    photoNotSaved: {
      title: '头像未保存',
      fix: '头像已损坏或被通讯录拒绝。你可以编辑联系人，重新添加头像。',
    },
  },
  exporting: {
    format: 'vCard 文件，包含头像和分组',
    includeTags: '包含搜索标签',
    tagsIncluded: '昵称按原样导出。',
    tagsOmitted: '文件只保留你自己写的昵称。',
    lostNotes: '当前版本无法读取备注，备注不会导出。',
    footnote: '文件包含九键拨号中显示的资料，且没有加密，请只分享给你信任的人。',
    start: { other: '导出 %{count} 位联系人' },
    cancelled: '已取消导出，没有生成文件。',
    emptyTitle: '没有可导出的联系人',
    emptyMessage: '这些联系人已不在通讯录中。',
    readyTitle: { other: '已导出 %{count} 位联系人' },
    readyMessage: '请保存或发送“%{fileName}”，以免丢失。',
    share: '保存或分享',
    unreadable: { other: '%{count} 位联系人无法读取，不在文件中：%{names}' },
    nameSeparator: '、',
  },
};
