<resources>
    <color name="primary">#8FB0FF</color>
</resources>
