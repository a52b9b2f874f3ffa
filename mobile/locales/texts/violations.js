export default {
  kinds: {
    left_app: ["Meninggalkan ujian", "Left the exam"],
    screenshot: ["Tangkapan layar", "Screenshot"],
    multi_device: ["Dibuka di perangkat lain", "Opened on another device"],
  },
  causes: {
    background: ["Keluar dari aplikasi", "Left the app"],
    app_killed: ["Aplikasi atau tab ditutup", "App or tab closed"],
    tab_hidden: ["Pindah tab atau aplikasi", "Switched tab or app"],
    left_runner: ["Keluar dari halaman ujian", "Left the exam page"],
    lost_focus: ["Membuka notifikasi atau jendela lain", "Opened notifications or another window"],
    split_screen: ["Layar terbagi atau jendela mengambang", "Split screen or floating window"],
    left_fullscreen: ["Keluar dari layar penuh", "Left full screen"],
    reload: ["Halaman dimuat ulang", "Page reloaded"],
    crash: ["Aplikasi berhenti sendiri", "App crashed"],
    second_tab: ["Dibuka di tab kedua", "Opened in a second tab"],
    paste: ["Mencoba menempel teks", "Tried to paste text"],
  },
};
