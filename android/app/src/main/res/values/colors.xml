<resources>
    <color name="brand">#2563EB</color>
</resources>
