<resources>
    <color name="background">#F3F6F8</color>
    <color name="accent">#0369A1</color>
    <color name="on_accent">#FFFFFF</color>
    <color name="danger">#B91C1C</color>
    <color name="success">#047857</color>
    <color name="icon_background">#101418</color>
    <color name="icon_bubble">#7DD3FC</color>
    <color name="icon_stroke">#0A1117</color>
</resources>
