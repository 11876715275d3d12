<resources>
    <color name="bootsplash_background">#2c3d5b</color>
    <color name="ic_launcher_background">#ffc933</color>
</resources>
