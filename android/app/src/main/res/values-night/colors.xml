<resources>
    <color name="page_background">#0D1426</color>
    <color name="primary">#74D28C</color>
</resources>
