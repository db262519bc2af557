<resources>
    <color name="background">#101418</color>
    <color name="accent">#7DD3FC</color>
    <color name="on_accent">#0A1117</color>
    <color name="danger">#F87171</color>
    <color name="success">#34D399</color>
</resources>
