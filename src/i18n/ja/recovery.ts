import type { JapaneseCatalog } from '../catalog';
import type { recovery as english } from '../en/recovery';

export const recovery: JapaneseCatalog<typeof english> = {
  causes: {
    newerSchema: {
      title: 'アプリの更新が必要です',
      message: '新しいバージョンのアプリで保存されたデータです。データはそのまま残っており、更新すると開けます。',
    },
    migrationFailed: {
      title: '更新を完了できません',
      message: 'データは更新前のまま残っています。空き容量を増やして、もう一度お試しください。',
    },
    damagedFile: {
      title: 'データが壊れています',
      message: '何も削除していません。ファイルのコピーを保存してから最初からやり直し、バックアップを復元してください。',
    },
    openFailed: {
      title: 'データを開けません',
      message: '何も削除していません。空き容量を増やすか端末を再起動して、もう一度お試しください。',
    },
    renderFailed: {
      title: '問題が発生しました',
      message: 'この画面を表示できませんでした。保存したデータはすべて残っています。',
    },
  },
  backToHome: 'ホームに戻る',
  retryFailed: 'うまくいきませんでした',
  shareFile: 'データファイルを共有',
  shareFailed: 'ファイルを共有できませんでした',
  details: '詳細：{{message}}',
  startAgain: {
    action: '最初からやり直す',
    title: 'データなしでやり直しますか？',
    message:
      '古いファイルは端末内に残りますが、アプリから開いたり共有したりできなくなります。コピーが必要なら先に共有してください。バックアップは設定から復元できます。',
    confirm: 'やり直す',
    failed: 'ファイルを移動できませんでした',
  },
};
