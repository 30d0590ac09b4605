<resources>
    <color name="header">#16243D</color>
    <color name="primary">#8FB0FF</color>
</resources>
