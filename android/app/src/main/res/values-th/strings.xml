<resources>
    <string name="app_name">หน้างาน</string>
    <string name="share_preparing">กำลังเตรียมแชร์…</string>
    <string name="share_failed">รับรายการนี้ไม่ได้ ตรวจสอบพื้นที่ว่างในเครื่องแล้วแชร์อีกครั้ง</string>
</resources>
